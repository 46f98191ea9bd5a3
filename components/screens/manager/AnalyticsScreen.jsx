import { REPORT_RANGES } from "@porchlight/domain/stats.js";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useReport } from "../../../hooks/useBackOffice.js";
import { useTheme } from "../../../hooks/useTheme.js";
import Report from "../../analytics/Report.jsx";
import Loaded from "../../ui/Loaded.jsx";
import Notice from "../../ui/Notice.jsx";
import Page from "../../ui/Page.jsx";
import Pills from "../../ui/Pills.jsx";
import Stack from "../../ui/Stack.jsx";
import Text from "../../ui/Text.jsx";

const RANGES = REPORT_RANGES.map((value) => ({ value, label: `${value} days` }));

export default function AnalyticsScreen() {
	const { ink } = useTheme();
	const [days, setDays] = useState(REPORT_RANGES[0]);
	const report = useReport(days, useIsFocused());
	return (
		<Page maxWidth={1400}>
			<Stack row wrap style={styles.heading}>
				<Stack row>
					<Text variant="figure" role="heading" aria-level={2}>
						Analytics
					</Text>
					{report.isFetching && <ActivityIndicator aria-label="Updating" color={ink.amber} />}
				</Stack>
				<Pills label="Range" options={RANGES} value={days} onChange={setDays} />
			</Stack>
			<Notice
				tone="amber"
				message={
					report.isRefetchError &&
					"These figures are from earlier. They'll update when you're back online."
				}
			/>
			<Loaded query={report} what="Analytics" heights={[90, 280, 280]}>
				{(data) => <Report report={data} />}
			</Loaded>
		</Page>
	);
}

const styles = StyleSheet.create({ heading: { justifyContent: "space-between" } });
