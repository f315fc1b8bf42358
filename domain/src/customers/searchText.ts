import { fold } from '../common/fold';
import { nationalDigits } from './phone';

/** What a search is compared with, such as `isik kaya +905012345678 05012345678`. */
export function customerSearchText({ name, phone }: { name: string; phone: string }): string {
  return fold(`${name} ${phone} ${nationalDigits(phone)}`);
}
