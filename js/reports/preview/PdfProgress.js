import {ActivityIndicator, View} from 'react-native';
import {Card, Header, Screen, Skeleton, Text, useAnnouncement} from '../../components';
import {createStylesHook, spacing, useTheme} from '../../theme';

const A4_ASPECT_RATIO = 595 / 842;
const LINE_WIDTHS = ['100%', '92%', '100%', '76%', '100%', '88%', '60%'];

/** The screen shown while a PDF is prepared: the outline of a page, and `message`. */
export function PdfProgress({title, message}) {
  const styles = useStyles();
  const {colors} = useTheme();
  useAnnouncement(message);
  return (
    <Screen header={<Header title={title} />} contentStyle={styles.content}>
      <Card aria-hidden style={styles.page}>
        <Skeleton width="45%" height={18} />
        <Skeleton height={36} radius={spacing.sm} />
        {LINE_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={10} />
        ))}
      </Card>
      <View accessible role="progressbar" aria-label={message} style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(() => ({
  content: {alignItems: 'center', justifyContent: 'center', gap: spacing.xl},
  page: {width: 220, aspectRatio: A4_ASPECT_RATIO, justifyContent: 'space-between', padding: spacing.xl},
  status: {alignItems: 'center', gap: spacing.md},
}));
