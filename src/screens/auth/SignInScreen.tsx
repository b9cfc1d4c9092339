import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandMark } from '../../components/auth/BrandMark';
import { CodeEntry } from '../../components/auth/CodeEntry';
import { IdentifierCard } from '../../components/auth/IdentifierCard';
import { IdentifierForm } from '../../components/auth/IdentifierForm';
import { SignInFooter } from '../../components/auth/SignInFooter';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { Screen } from '../../components/common/Screen';
import { ScreenContent } from '../../components/common/ScreenContent';
import { Column } from '../../components/common/Stack';
import { GUTTER } from '../../constants/layout';
import { useSignIn, type Credentials } from '../../hooks/auth/useSignIn';
import { useBiometry } from '../../hooks/useBiometry';

interface Props {
  lastIdentifier: string;
  onSubmit(credentials: Credentials): void;
}

export function SignInScreen({ lastIdentifier, onSubmit }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const signIn = useSignIn(lastIdentifier, onSubmit);
  const biometry = useBiometry();
  const biometricKey = {
    icon: biometry.icon,
    label: t('unlock.action', { biometry: biometry.name }),
    onPress: signIn.unlockWithBiometrics,
  };
  return (
    <Screen>
      <ScreenContent>
        <Column gap={22} style={styles.content}>
          <BrandMark />
          {signIn.isEditingIdentifier ? (
            <>
              <ErrorNotice error={signIn.status.error} />
              <IdentifierForm
                defaultIdentifier={signIn.identifier}
                onSubmit={signIn.confirmIdentifier}
              />
            </>
          ) : (
            <>
              <IdentifierCard
                identifier={signIn.identifier}
                isDisabled={signIn.status.isPending}
                onChange={signIn.editIdentifier}
              />
              <CodeEntry
                status={signIn.status}
                keyColor="card"
                biometricKey={
                  biometry.isEnabled && signIn.isEnrolledUser ? biometricKey : undefined
                }
                onComplete={signIn.submitCode}
              />
            </>
          )}
          <SignInFooter />
        </Column>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: GUTTER },
});
