import { setStringAsync } from 'expo-clipboard';
import { i18n } from '../../i18n';
import { showToast } from './Toast';

export async function copyText(text: string, confirmation: string): Promise<void> {
  if (await setStringAsync(text)) showToast(confirmation);
  else showToast(i18n.t('copyFailed'), 'error');
}
