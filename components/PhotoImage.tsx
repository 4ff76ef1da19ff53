// Fills its parent with a stored photo.
import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useServices } from '../hooks/useServices';
import { thumbnailPath } from '../storage/photoPaths';

interface Props extends ImageProps {
  path: string;
  /** Shows the photo's thumbnail file, so that the full picture is never decoded. */
  small?: boolean;
}

export function PhotoImage({ path, small, ...rest }: Props) {
  const uri = useServices().files.uri(small ? thumbnailPath(path) : path);
  return (
    <Image
      accessibilityLabel=""
      {...rest}
      source={uri}
      recyclingKey={uri}
      cachePolicy="memory"
      style={[styles.fill, !!rest.blurRadius && styles.spill]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // A blur fades at its edges, so they are pushed out of the frame.
  spill: { inset: -64 },
});
