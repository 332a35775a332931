import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CRATE_FIELDS } from '../../domain/crates';
import { LAYOUT, Row } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { EditorInput, type EditorProps } from './editor-input';

export function CrateFields({ editor, dispatch, heldCount }: EditorProps & { heldCount: number }): ReactNode {
  const t = useTranslator();
  return (
    <>
      <Row style={styles.fields}>
        {CRATE_FIELDS.map((field) => (
          <View key={field} style={LAYOUT.fill}>
            <EditorInput
              editor={editor}
              dispatch={dispatch}
              field={field}
              label={t(`crates.fields.${field}`)}
              value={editor.crates[field]}
            />
          </View>
        ))}
      </Row>
      <Caption>{t('crates.held', { count: heldCount })}</Caption>
    </>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });
