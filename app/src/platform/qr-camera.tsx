import { CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { prepareQrDecoder } from './qr-decoder';

prepareQrDecoder();

interface Props {
  /** Called for every frame in which a code is seen. */
  onCode(text: string): void;
  /** Drawn over the picture. */
  children: ReactNode;
  whenUnavailable(askAgain: () => void): ReactNode;
}

export function QrCamera({ onCode, children, whenUnavailable }: Props): ReactNode {
  const [permission, request, reread] = useCameraPermissions();
  const [phase, setPhase] = useState<'asking' | 'answered' | 'broken'>('asking');

  const ask = useEffectEvent(() => request().catch(() => {}));
  useEffect(() => {
    if (phase === 'asking') void ask().then(() => setPhase('answered'));
  }, [phase]);
  // Coming back from the settings.
  useEffect(() => {
    const listening = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void reread().catch(() => {}),
    );
    return () => listening.remove();
  }, [reread]);

  if (phase === 'asking') return null;
  if (phase === 'broken' || !permission?.granted) return whenUnavailable(() => setPhase('asking'));
  return (
    <>
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => onCode(data)}
        onMountError={() => setPhase('broken')}
      />
      {children}
    </>
  );
}
