import { CameraView, useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState, Linking, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { sellerEventMessages } from '@/i18n/messages/seller-events';
import { useMessages } from '@/i18n/use-messages';

export interface ScannerProps {
  /** Each time this turns false, one more code is reported. */
  paused: boolean;
  onCode: (code: string) => void;
}

export function Scanner({ paused, onCode }: ScannerProps): ReactNode {
  const t = useMessages(sellerEventMessages);
  const [permission, askPermission, readPermission] = useCameraPermissions();
  const [failed, setFailed] = useState(false);
  const focused = useIsFocused();
  // The camera reports a code on every frame, faster than `paused` can come back as a prop.
  const armed = useRef(!paused);
  useEffect(() => {
    armed.current = !paused;
  }, [paused]);
  useEffect(() => {
    const returns = AppState.addEventListener('change', () => void readPermission());
    return () => returns.remove();
  }, [readPermission]);

  function report({ data }: { data: string }): void {
    if (!armed.current) return;
    armed.current = false;
    onCode(data);
  }

  if (!permission) return null;
  if (failed) return <Notice>{t('cameraFailed')}</Notice>;
  if (!permission.granted) {
    const action = permission.canAskAgain
      ? { label: t('allowCamera'), onPress: () => void askPermission() }
      : { label: t('openSettings'), onPress: () => void Linking.openSettings() };
    return (
      <Notice tint="info" icon="camera-outline" action={action}>
        {t('cameraNeeded')}
      </Notice>
    );
  }
  return (
    <View
      accessible
      aria-label={t('scanner')}
      className="h-56 items-center justify-center overflow-hidden rounded-3xl bg-black"
    >
      {focused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={report}
          onMountError={() => setFailed(true)}
        />
      )}
      <View className="h-40 w-40 rounded-3xl border-4 border-white/80" />
    </View>
  );
}
