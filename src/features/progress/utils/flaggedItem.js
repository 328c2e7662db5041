/** "Soreness 5/5" for the answer `value` to `item`. A green check-in has no flagged `item`. */
export function describeFlaggedItem(t, item, value) {
  return item
    ? t('progress.flaggedItem', { item: t(`checkIns.items.${item}.short`), value })
    : t('progress.nothingFlagged');
}
