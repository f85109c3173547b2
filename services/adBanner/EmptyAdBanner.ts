/** The release has no ad network, so its banner takes no space. */
export function EmptyAdBanner(): null {
  return null;
}
