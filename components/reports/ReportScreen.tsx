import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ReportFilterControl } from "../../hooks/reports/useReportFilter";
import type { ReportHeading } from "../../hooks/reports/useReportHeading";
import { useIsTablet } from "../../hooks/useIsTablet";
import { FilterButton } from "../ui/FilterButton";
import { Screen } from "../ui/Screen";
import { Row } from "../ui/Stack";
import { RangeBar } from "./RangeBar";
import { ScopeSheet, type ScopeChoice } from "./ScopeSheet";

interface ReportScreenProps {
  heading: ReportHeading;
  filterControl: ReportFilterControl;
  scopeChoice: ScopeChoice;
  /** The report's print or export button. */
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of every report: its dates and its class or child are chosen in the header. */
export function ReportScreen({ heading, filterControl, scopeChoice, footer, children }: ReportScreenProps) {
  const { filter, setRange, setScope } = filterControl;
  const isTablet = useIsTablet();
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const scopeAction = { label: `choose a ${scopeChoice}`, onPress: () => setIsChoosingScope(true) };
  const rangeBar = <RangeBar range={filter.range} onChange={setRange} />;
  const phoneHeader = { subtitle: heading.scopeName, titleAction: scopeAction, headerContent: rangeBar };
  const tabletHeader = {
    actions: (
      <Row style={styles.besideTitle}>
        {rangeBar}
        <FilterButton text={heading.scopeName} purpose={scopeAction.label} onPress={scopeAction.onPress} />
      </Row>
    ),
  };
  return (
    <Screen title={heading.title} {...(isTablet ? tabletHeader : phoneHeader)} footer={footer}>
      {children}
      {isChoosingScope && (
        <ScopeSheet
          choice={scopeChoice}
          scope={filter.scope}
          onChange={setScope}
          onClose={() => setIsChoosingScope(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ besideTitle: { width: 560 } });
