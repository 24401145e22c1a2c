import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsDemo } from '@/api/connection';
import { openCameraSettings } from '@/device/Viewfinder';
import { useT } from '@/lang';
import { overlay, space } from '@/theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function NoCamera({
  cause,
  hasSpecimens,
  onRetry,
}: {
  cause: 'denied' | 'missing';
  hasSpecimens?: boolean;
  onRetry: () => void;
}): ReactNode {
  const t = useT();
  const offerSpecimen = useIsDemo() && hasSpecimens;
  const denied = cause === 'denied';
  return (
    <ScrollView contentContainerStyle={styles.middle}>
      <Icon name="videocam-off-outline" size={44} color={overlay.ink} />
      <Text variant="hero" center color={overlay.ink}>
        {t(`shell.camera.${cause}`)}
      </Text>
      <Text variant="small" center color={overlay.ink}>
        {t(`shell.camera.${cause}Why`)}
      </Text>
      {denied && !openCameraSettings && (
        <Text variant="small" bold center color={overlay.ink}>
          {t('shell.camera.browserSettings')}
        </Text>
      )}
      {denied && openCameraSettings ? (
        <Button
          label={t('shell.camera.settings')}
          icon="settings-outline"
          onPress={openCameraSettings}
        />
      ) : (
        <Button label={t('common.retry')} onPress={onRetry} />
      )}
      {offerSpecimen && (
        <Text variant="value" center color={overlay.ink}>
          {t('demo.noCameraNeeded')}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    maxWidth: 400,
    padding: space.xl,
  },
});
