import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../Components/layout/Card';
import { ChoiceRow } from '../../Components/layout/ChoiceRow';
import { PageScrollView } from '../../Components/layout/PageScrollView';
import { SectionHeading } from '../../Components/layout/SectionHeading';
import { Text } from '../../Components/primitives/Text';
import { REPORT_DISCLAIMER } from '../../models/labels';
import { useAppDispatch } from '../../store/hooks';
import { setReportFormat } from '../../store/state/reportsSlice';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { StaleBanner } from '../shared/replay/StaleBanner';
import { REPORT_FORMATS } from './reportFormats';
import { ScopeChoices } from './ScopeChoices';
import { useReportRequest } from './useReportRequest';

/** Every format and scope, beside the preview. */
export function ReportOptionsPanel(): ReactElement {
  const dispatch = useAppDispatch();
  const { isSplit } = useLayout();
  const { format } = useReportRequest();
  return (
    <PageScrollView>
      {/* A split window has the banner above both columns. */}
      {!isSplit && <StaleBanner />}
      <SectionHeading isFirst title="Format" />
      <Card>
        {REPORT_FORMATS.map(({ value, label, description }) => (
          <ChoiceRow
            key={value}
            role="radio"
            title={label}
            subtitle={description}
            isChecked={value === format}
            onPress={() => dispatch(setReportFormat(value))}
          />
        ))}
      </Card>
      <SectionHeading title="Scope" />
      <ScopeChoices />
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {REPORT_DISCLAIMER}
      </Text>
    </PageScrollView>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
});
