/** A fake of expo-document-picker's native module. Import it before expo-document-picker. */
import { installExpoModule } from './expoModule';

interface PickerResult {
  canceled: boolean;
  assets: { uri: string; name: string; size: number | null; mimeType: string | null }[] | null;
}

export const documentPickerBridge = installExpoModule('ExpoDocumentPicker', {
  getDocumentAsync: jest.fn(async (_options: object): Promise<PickerResult> => ({
    canceled: true,
    assets: null,
  })),
});
