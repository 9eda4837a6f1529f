import { toCanvas } from 'qrcode';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { LabelledValue } from './ui/LabelledValue';

// A screen has no smudges to correct, and the lowest level gives the largest modules.
const QR_CODE_OPTIONS = { errorCorrectionLevel: 'L', margin: 3, scale: 24 } as const;

/** The QR code of `pairingUrl`, above the server address that it holds. */
export function QrCode({ pairingUrl }: { pairingUrl: string }): ReactNode {
  const { t } = useTranslation();
  const drawQrCode = useCallback(
    (canvas: HTMLCanvasElement | null) => {
      if (canvas) {
        // toCanvas sets an inline size, which would override the style sheet.
        toCanvas(canvas, pairingUrl, QR_CODE_OPTIONS, () => canvas.removeAttribute('style'));
      }
    },
    [pairingUrl],
  );
  return (
    <div className="qr-code">
      <canvas ref={drawQrCode} role="img" aria-label={t('credentials.qrCode')} />
      <LabelledValue label={t('credentials.server')} value={new URL(pairingUrl).origin} />
    </div>
  );
}
