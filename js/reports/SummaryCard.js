import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {Button, Card, Text} from '../components';
import {reportStrings as strings} from '../strings/reports';
import {createStylesHook, spacing} from '../theme';
import {PRINT_COLORS} from './pdf/pageLayout';

const LINE_WIDTHS = [52, 41, 52, 36, 52, 28];

function PageIllustration() {
  return (
    <Svg aria-hidden width={78} height={106}>
      <Rect width={78} height={106} rx={8} fill={PRINT_COLORS.paper} />
      <Rect x={12} y={12} width={34} height={7} rx={3.5} fill={PRINT_COLORS.primary} />
      {LINE_WIDTHS.map((width, index) => (
        <Rect key={index} x={12} y={28 + index * 11} width={width} height={4} rx={2} fill={PRINT_COLORS.divider} />
      ))}
    </Svg>
  );
}

export function SummaryCard({description, evidenceCount, onExport, onExportWithEvidence}) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.introduction}>
        <PageIllustration />
        <View style={styles.texts}>
          <Text role="heading" variant="section" color="heroText">
            {strings.summaryTitle}
          </Text>
          <Text variant="secondary" color="heroTextSecondary">
            {description}
          </Text>
        </View>
      </View>
      <Button label={strings.exportPdf} icon="file-pdf-box" variant="hero" onPress={onExport} />
      {evidenceCount > 0 && (
        <Button
          label={strings.exportWithEvidence(evidenceCount)}
          icon="paperclip"
          variant="heroText"
          onPress={onExportWithEvidence}
          style={styles.evidenceButton}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  card: {padding: 20, backgroundColor: colors.hero},
  introduction: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.lg},
  texts: {flex: 1, gap: spacing.xs},
  evidenceButton: {marginTop: spacing.xs, marginBottom: -spacing.sm, paddingHorizontal: 0},
}));
