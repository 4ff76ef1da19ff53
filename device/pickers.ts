// Opens the system's photo and file pickers. Neither needs a permission.
import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { PickedFile, Pickers, TemporaryFiles } from './services';

function chosenUris(result: Awaited<ReturnType<typeof getPendingResultAsync>>): string[] {
  return result && 'assets' in result && result.assets ? result.assets.map(({ uri }) => uri) : [];
}

async function pickPhotos(): Promise<string[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    // Anything lower makes Android decode each photo at full size first.
    quality: 1,
  });
  return chosenUris(result);
}

async function pickFile(temporary: TemporaryFiles): Promise<PickedFile | null> {
  // Android's providers disagree about the type of a CSV file, so a filter would hide good ones.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (!assets?.[0]) return null;
  const { name, uri } = assets[0];
  return {
    name,
    uri,
    // A provider need not report a size, so the copy is measured.
    size: await temporary.size(uri),
    bytes: () => temporary.bytes(uri),
    release: () => temporary.remove(uri),
  };
}

export function createPickers(temporary: TemporaryFiles): Pickers {
  return {
    photos: pickPhotos,
    interruptedPhotos: async () => chosenUris(await getPendingResultAsync().catch(() => null)),
    releasePhoto: (uri) => temporary.remove(uri),
    file: () => pickFile(temporary),
  };
}
