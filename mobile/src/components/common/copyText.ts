import { i18n } from '../../i18n';
import { showToast } from './Toast';
import { writeClipboard } from './writeClipboard';

export async function copyText(text: string, confirmation: string): Promise<void> {
  if (await writeClipboard(text)) showToast(confirmation);
  else showToast(i18n.t('copyFailed'), 'error');
}
