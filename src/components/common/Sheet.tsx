import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { GUTTER } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { useAppSelector } from '../../store/hooks';
import { selectIsUnlocked } from '../../store/slices/sessionSlice';
import { AppWindow } from '../app/AppWindow';
import { Heading } from './AppText';
import { DeferredMount } from './Deferred';
import { IconButton } from './IconButton';
import { SheetContent } from './SheetContent';
import { Column, Row } from './Stack';

const MODAL_DISMISSAL_DELAY_MS = 100;

interface Props {
  title: string;
  /** A request is in flight: the sheet cannot be dismissed before its result is known. */
  isBusy?: boolean;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
  /** Renders a SheetList, which replaces `children`. */
  list?: ReactElement;
  onClose(): void;
}

function SheetPanel({ title, isBusy, footer, children, list, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheetRef = useRef<ActionSheetRef>(null);
  // The library keeps the first render's gesture handlers, so they read the state from a ref.
  const canClose = useRef(true);
  useEffect(() => {
    canClose.current = !isBusy;
  }, [isBusy]);
  useEffect(() => sheetRef.current?.show(), []);

  return (
    <ActionSheet
      ref={sheetRef}
      isModal={false}
      gestureEnabled
      // The Modal handles the back button. The library's handler would outlive an unmount.
      closeOnPressBack={false}
      disableElevation
      drawUnderStatusBar={false}
      enableGesturesInScrollView={false}
      defaultOverlayOpacity={0.35}
      backdropProps={{ accessible: false, tabIndex: -1, 'aria-hidden': true }}
      containerStyle={{ ...styles.panel, backgroundColor: colors.card }}
      indicatorStyle={{ ...styles.indicator, backgroundColor: colors.divider }}
      onRequestClose={() => canClose.current}
      onClose={onClose}
    >
      <Row style={styles.header}>
        <Column fill>
          <Heading>{title}</Heading>
        </Column>
        <IconButton icon={X} label={t('close')} isDisabled={isBusy} onPress={onClose} />
      </Row>
      {list ?? <SheetContent>{children}</SheetContent>}
      {footer && <Column style={styles.footer}>{footer}</Column>}
    </ActionSheet>
  );
}

/**
 * Open while it is mounted. It is hidden while the app is locked or its screen is covered, so
 * state that must survive, such as typed text, belongs to the parent.
 */
export function Sheet(props: Props): ReactElement | null {
  const isFocused = useIsFocused();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const isVisible = isFocused && isUnlocked;
  // The content goes before the Modal: iOS does not dismiss a modal that still presents another.
  const [wasVisible, setWasVisible] = useState(isVisible);
  useEffect(() => {
    const timer = setTimeout(() => setWasVisible(isVisible), MODAL_DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);
  if (!isVisible && !wasVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={() => props.isBusy || props.onClose()}
    >
      <AppWindow>
        {isVisible && (
          <>
            <View style={[StyleSheet.absoluteFill, styles.scrim]} />
            <DeferredMount>
              <SheetPanel {...props} />
            </DeferredMount>
          </>
        )}
      </AppWindow>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Drawn in the first frame. The library's overlay fades in only after it has measured the panel.
  scrim: { backgroundColor: 'black', opacity: 0.25 },
  panel: { borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  indicator: { width: 40, height: 4, marginTop: 10, marginBottom: 0 },
  header: { paddingLeft: GUTTER, paddingRight: 6 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER },
});
