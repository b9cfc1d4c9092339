import { CODE_LENGTH } from '@paraphe/schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../constants/colors';
import type { ActionStatus } from '../../hooks/useAsyncAction';
import { shuffleDigits } from '../../utils/shuffleDigits';
import { Heading } from '../common/AppText';
import { Column } from '../common/Stack';
import { CodeStatus } from './CodeStatus';
import { Keypad, type ActionKey } from './Keypad';

interface Props {
  status: ActionStatus;
  /** The keys contrast with the surface behind them. */
  keyColor?: ColorName;
  isDisabled?: boolean;
  biometricKey?: ActionKey;
  onComplete(personalCode: string): void;
}

/** Takes the personal code on a keypad that is reshuffled for each attempt. */
export function CodeEntry(props: Props): ReactElement {
  const { status, keyColor = 'background', isDisabled = false, biometricKey, onComplete } = props;
  const { t } = useTranslation('auth');
  const [digits, setDigits] = useState(shuffleDigits);
  const [code, setCode] = useState('');

  function appendDigit(digit: string): void {
    if (code.length < CODE_LENGTH - 1) return setCode(code + digit);
    setCode('');
    setDigits(shuffleDigits());
    onComplete(code + digit);
  }

  return (
    <Column gap={12}>
      <Heading align="center">{t('code.prompt')}</Heading>
      <CodeStatus length={status.isPending ? CODE_LENGTH : code.length} status={status} />
      <Keypad
        digits={digits}
        keyColor={keyColor}
        isDisabled={isDisabled || status.isPending}
        biometricKey={biometricKey}
        onDigit={appendDigit}
        onDelete={() => setCode(code.slice(0, -1))}
      />
    </Column>
  );
}
