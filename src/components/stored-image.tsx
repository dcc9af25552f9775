import { useQuery } from '@tanstack/react-query';
import { Image, type ImageStyle, type StyleProp } from 'react-native';

import { RuleError } from '@/domain/errors';
import { useRuntime } from '@/providers/runtime-context';
import { loadDataUri } from '@/services/files/data-uri';

import { QueryView } from './query-view';

import type { ReactNode } from 'react';

interface StoredImageProps {
  fileId: string;
  /** The accessible name. */
  label: string;
  style: StyleProp<ImageStyle>;
}

/** Shows an encrypted file through a data URI, so that no readable copy is written to disk. */
export function StoredImage({ fileId, label, style }: StoredImageProps): ReactNode {
  const { files } = useRuntime();
  const query = useQuery({
    queryKey: ['stored-image', fileId],
    async queryFn() {
      const uri = await loadDataUri(files, fileId);
      if (uri === null)
        throw new RuleError('file_unavailable', 'This image has not reached this phone yet.');
      return uri;
    },
    // A file id is a content hash, so commits need not reload it.
    staleTime: 'static',
    gcTime: 0,
  });
  return (
    <QueryView query={query}>
      {(uri) => (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          resizeMode="contain"
          style={style}
        />
      )}
    </QueryView>
  );
}
