import { compactText, provinceCalled } from '#rules';

/** Whether every word of `search` is somewhere in `texts`, whatever its spacing and case. */
export function matchesSearch(search, ...texts) {
  const all = compactText(texts.join(''));
  return search.split(/\s+/).every(word => all.includes(compactText(word)));
}

/** The regions that match `search`, in the listed order or by a figure, with unknown ones last. */
export function listRegions(regions, { search, order, amounts }) {
  const figureOf = {
    region: () => 0,
    remaining: ({ remaining }) => remaining ?? -1,
    total: ({ regionCode }) => amounts?.get(regionCode)?.totalWon ?? -1,
  }[order];
  return regions
    .filter(({ province, regionName }) =>
      search
        .split(/\s+/)
        .every(
          word =>
            provinceCalled(word) === province ||
            matchesSearch(word, province, regionName),
        ),
    )
    .sort((first, second) => figureOf(second) - figureOf(first));
}

/** The province, unless the region's own name already says it. */
export const provinceOf = ({ province, regionName }) =>
  province && !regionName.startsWith(province) ? province : null;
