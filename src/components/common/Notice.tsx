import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/colors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText, Caption } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  primary: Info,
  neutral: Info,
  success: CircleCheck,
  warning: Info,
  error: TriangleAlert,
};

export interface NoticeProps {
  tone: Tone;
  title: string;
  body?: string;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
  /** Static notices are part of the content and are not announced when they appear. */
  isStatic?: boolean;
  children?: ReactNode;
}

export function Notice(props: NoticeProps): ReactElement {
  const { tone, title, body, icon = TONE_ICONS[tone], action, isStatic, children } = props;
  useAnnouncement(isStatic ? null : title);
  return (
    <Card color={`${tone}Container`} role={isStatic ? undefined : 'alert'} style={styles.card}>
      <Row align="flex-start">
        <Icon icon={icon} color={tone} />
        <Column fill gap={3}>
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
          {body !== undefined && <Caption color={tone}>{body}</Caption>}
          {action && <Button variant="text" tone={tone} style={styles.action} {...action} />}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  action: { alignSelf: 'flex-end', maxWidth: '100%', marginBottom: -12, marginTop: -4 },
});
