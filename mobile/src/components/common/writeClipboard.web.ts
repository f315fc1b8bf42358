import copy from 'clipboard-copy';

// Over plain HTTP, expo-clipboard needs the focus. A modal keeps it, and nothing is copied.
export function writeClipboard(text: string): Promise<boolean> {
  return copy(text).then(
    () => true,
    () => false,
  );
}
