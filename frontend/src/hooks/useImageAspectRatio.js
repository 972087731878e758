import { useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';

import { useMediaFile } from './media';

function readAspectRatio(uri) {
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve(width / height), reject);
  });
}

/** Returns the width of a media image divided by its height, or undefined until that is known. */
export function useImageAspectRatio(mediaKey) {
  const { uri } = useMediaFile(mediaKey);
  return useQuery({
    queryKey: ['imageAspectRatio', uri],
    queryFn: () => readAspectRatio(uri),
    enabled: uri !== null,
    networkMode: 'always',
    staleTime: Infinity,
    meta: { persist: false },
  }).data;
}
