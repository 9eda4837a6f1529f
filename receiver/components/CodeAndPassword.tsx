import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCode } from '../../common/protocol/fields';

import { LabelledValue } from './ui/LabelledValue';

export function CodeAndPassword({ code, password }: { code: string; password: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <LabelledValue
        className="digits code"
        label={t('credentials.code')}
        value={formatCode(code)}
      />
      <LabelledValue
        className="digits password"
        label={t('credentials.password')}
        value={password}
      />
    </>
  );
}
