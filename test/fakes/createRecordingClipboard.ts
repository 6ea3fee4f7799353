import type { Clipboard } from '@/services/clipboard';

type RecordingClipboard = Clipboard & { copiedTexts: string[] };

export function createRecordingClipboard(): RecordingClipboard {
  const copiedTexts: string[] = [];
  return {
    copiedTexts,
    async copyText(text) {
      copiedTexts.push(text);
    },
  };
}
