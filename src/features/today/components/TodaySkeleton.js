import { StyleSheet } from 'react-native';

import { Row, SkeletonCard, SkeletonRows } from '@/shared/components';

export function TodaySkeleton({ hasCheckInCard }) {
  return (
    <>
      {hasCheckInCard && <SkeletonCard height={204} />}
      <SkeletonRows count={2} />
      <Row gap="md">
        <SkeletonCard height={98} style={styles.tile} />
        <SkeletonCard height={98} style={styles.tile} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
});
