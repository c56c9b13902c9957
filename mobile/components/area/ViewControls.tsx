import { StyleSheet, View } from 'react-native';
import { AreaButton } from '@/components/area/AreaButton';
import { Row } from '@/components/Layout';
import { Segments, type SegmentsProps } from '@/components/Segments';

/** The top row of Calendar and Search: the choice of view, and the search area if it applies. */
export function ViewControls<ViewName extends string>({
  showsArea = true,
  ...segmentsProps
}: SegmentsProps<ViewName> & { showsArea?: boolean }) {
  return (
    <Row>
      <View style={styles.segments}>
        <Segments {...segmentsProps} />
      </View>
      {showsArea && <AreaButton />}
    </Row>
  );
}

const styles = StyleSheet.create({
  segments: { flexGrow: 1, minWidth: 124 },
});
