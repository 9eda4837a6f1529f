import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parsePairingUrl } from '../../../common/protocol/pairingUrl';
import { darkPalette } from '../../../common/theme/palettes';
import { useServices } from '../../contexts/ServicesContext';
import { useJoinDisplay } from '../../hooks/useJoinDisplay';
import type { JoinError } from '../../services/session/joinErrors';
import { radius, space } from '../../styles/tokens';
import { Button } from '../ui/Button';
import { StatusView } from '../ui/StatusView';
import { Text } from '../ui/Text';

import { JoinErrorBanner } from './JoinErrorBanner';
import { OtherServerDialog } from './OtherServerDialog';

interface ScannerViewProps {
  onCameraError(): void;
}

/** A scanned password cannot be mistyped, so a wrong one comes from an old QR code. */
function toScanError(error: JoinError): JoinError {
  return error.name === 'bad_password' || error.name === 'expired' ? { name: 'expired_qr' } : error;
}

/** Shows the camera, and joins the display whose QR code it sees. */
export function ScannerView({ onCameraError }: ScannerViewProps): ReactNode {
  const { t } = useTranslation();
  const { QrScanner } = useServices().device;
  const joinFlow = useJoinDisplay();
  const [isForeignCode, setIsForeignCode] = useState(false);
  const handledText = useRef<string | null>(null);
  const { progress } = joinFlow;

  function handleScan(text: string): void {
    if (text === handledText.current || progress.step === 'confirming') {
      return;
    }
    handledText.current = text;
    const pairing = parsePairingUrl(text);
    setIsForeignCode(!pairing);
    if (pairing) {
      joinFlow.joinExternalTarget(pairing);
    }
  }

  function restartScan(): void {
    handledText.current = null;
    joinFlow.resetProgress();
  }

  if (progress.step === 'joining') {
    return <StatusView title={t('scan.joining')} />;
  }
  return (
    <>
      {isForeignCode && <JoinErrorBanner error={{ name: 'foreign_qr' }} />}
      {!isForeignCode && progress.step === 'failed' && (
        <View style={styles.failure}>
          <JoinErrorBanner error={toScanError(progress.error)} />
          <Button icon="scan" label={t('scan.retry')} onPress={restartScan} />
        </View>
      )}
      <View style={styles.camera}>
        <QrScanner style={StyleSheet.absoluteFill} onScan={handleScan} onError={onCameraError} />
        <View style={styles.guide} />
      </View>
      <Text color="textMuted" isCentered>
        {t('scan.instruction')}
      </Text>
      <OtherServerDialog joinFlow={joinFlow} />
    </>
  );
}

const styles = StyleSheet.create({
  failure: { gap: space[2] },
  camera: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space[3],
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: darkPalette.surface,
  },
  guide: {
    width: 176,
    height: 176,
    borderWidth: 3,
    borderRadius: radius.card,
    borderColor: darkPalette.text,
  },
});
