import type { Subject } from '@grade/domain/records/select';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../platform/elements';
import { subjectColor } from './subject-color';
import { useColors, useScheme } from './theme';

/** The index tab in a subject's colour that stands before its name. Grey for a paper that the student lacks. */
export function SubjectTab({ subject }: { readonly subject: Subject | undefined }): ReactElement {
  const scheme = useScheme();
  const { rule } = useColors();
  return <Box style={[styles.tab, { backgroundColor: subject ? subjectColor(subject, scheme) : rule }]} />;
}

const styles = StyleSheet.create({
  tab: { width: 6, height: 18, borderTopRightRadius: 3, borderBottomRightRadius: 3 },
});
