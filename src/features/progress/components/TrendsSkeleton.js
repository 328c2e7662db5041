import { StyleSheet } from 'react-native';

import { Row, SkeletonBlock, SkeletonCard } from '@/shared/components';
import { radii } from '@/shared/theme';

export function TrendsSkeleton() {
  return (
    <>
      <SkeletonBlock height={50} radius={radii.row} />
      <SkeletonCard height={228} />
      <SkeletonCard height={82} />
      <Row gap="md">
        <SkeletonCard height={86} style={styles.tile} />
        <SkeletonCard height={86} style={styles.tile} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
});
