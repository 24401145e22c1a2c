import type { Endpoint, Input } from '@notary/core/contract/endpoint';
import { fromByteArray } from 'base64-js';
import { useMemo, type ReactNode } from 'react';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useFile } from '@/api/reads';
import { useT } from '@/lang';
import { radius, useTheme } from '@/theme';
import { Icon } from './Icon';

type FileEndpoint = Endpoint & { reply: { file: string } };

interface Props {
  label: string;
  style?: StyleProp<ViewStyle>;
  fit?: 'cover' | 'contain';
}

/** Each lasts as long as its bytes, so a screen that opens again does not encode its images again. */
const uris = new WeakMap<Uint8Array, string>();

export function imageUri(bytes: Uint8Array): string {
  const uri = uris.get(bytes) ?? `data:image/jpeg;base64,${fromByteArray(bytes)}`;
  uris.set(bytes, uri);
  return uri;
}

export function useImageUri(bytes: Uint8Array | undefined): string | undefined {
  return useMemo(() => bytes && imageUri(bytes), [bytes]);
}

/** Fetched as bytes by the API client. An image address would go round its token and its pins. */
export function RemoteImage<E extends FileEndpoint>({
  endpoint,
  input,
  ...props
}: Props & { endpoint: E; input: Input<E> }): ReactNode {
  const t = useT();
  const { colors } = useTheme();
  const { data, error } = useFile<FileEndpoint>(endpoint, input);
  if (data) return <BytesImage {...props} bytes={data.bytes} />;
  return (
    <View
      aria-label={error ? t('shell.imageFailed') : undefined}
      style={[styles.frame, { backgroundColor: colors.cardAlt }, props.style]}
    >
      {error ? (
        <Icon name="image-outline" size={24} tone="neutral" />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.secondaryText} />
      )}
    </View>
  );
}

export function BytesImage({
  bytes,
  label,
  style,
  fit = 'cover',
}: Props & { bytes: Uint8Array }): ReactNode {
  const { colors } = useTheme();
  const uri = useImageUri(bytes);
  return (
    <View style={[styles.frame, { backgroundColor: colors.cardAlt }, style]}>
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={label}
        resizeMode={fit}
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.row,
  },
});
