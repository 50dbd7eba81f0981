import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Card } from './Card';
import { Icon } from './Icon';
import { Caption, Text } from './Text';

/** A message that stays on the page; `children` are its buttons. */
export function Notice({
  icon = 'warning',
  title,
  detail,
  children,
  style,
  ...viewProps
}) {
  const message = detail ? `${title}. ${detail}` : title;
  useAnnouncement(['alert', 'status'].includes(viewProps.role) && message);
  return (
    <Card {...viewProps} style={[styles.notice, style]}>
      <Icon name={icon} size={20} />
      <View style={styles.body}>
        <Text variant="rowTitle">{title}</Text>
        {Boolean(detail) && <Caption>{detail}</Caption>}
        {Boolean(children) && <View style={styles.buttons}>{children}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12 },
  body: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 10 },
});
