import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout';

/** A field with a button beside it. With large text the button moves below, where `trailing` would squeeze the field. */
export function FieldWithAction({ action, children }: { action: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Row wraps gap="xs">
      <View style={styles.field}>{children}</View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 200 } });
