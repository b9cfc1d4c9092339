import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { Heading } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

export function BrandMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      <View style={styles.mark}>
        <Icon icon={Signature} color="badge" size={26} />
      </View>
      <Heading variant="display" maxFontSizeMultiplier={1}>
        {t('appName')}
      </Heading>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  // The mark is the app icon, which is the same in both themes.
  mark: { padding: 9, borderRadius: RADIUS.tile, backgroundColor: COLORS.light.primary },
});
