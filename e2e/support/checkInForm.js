const THUMB_RADIUS = 16;

/** The point of `slider` that stands for `rating`, relative to its top left corner. */
export async function getRatingPosition(slider, rating) {
  const { width, height } = await slider.boundingBox();
  return { x: THUMB_RADIUS + ((width - 2 * THUMB_RADIUS) * (rating - 1)) / 4, y: height / 2 };
}

/** Taps `ratings` on the sliders of the open check-in form, from the top. */
export async function tapRatings(page, ratings) {
  for (const [index, rating] of ratings.entries()) {
    const slider = page.getByRole('slider').nth(index);
    await slider.click({ position: await getRatingPosition(slider, rating) });
  }
}
