import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { LANGUAGE_OPTIONS } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { Caption } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

export function SignInFooter(): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  return (
    <Column gap={0}>
      {isHelpVisible ? (
        <Notice tone="primary" title={t('forgot.action')} body={t('forgot.answer')} />
      ) : (
        <Button variant="text" label={t('forgot.action')} onPress={() => setIsHelpVisible(true)} />
      )}
      <Row role="radiogroup" gap={20} style={styles.languages}>
        {LANGUAGE_OPTIONS.map(({ value, label }) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === locale}
            onPress={() => dispatch(preferencesChanged({ locale: value }))}
          >
            <Caption variant={value === locale ? 'label' : 'caption'}>{label}</Caption>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  languages: { justifyContent: 'center' },
});
