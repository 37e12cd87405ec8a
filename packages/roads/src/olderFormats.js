import { NO_STREETS } from './streets.js';

/**
 * Gives the sections of any format as the current one has them, without copying the large ones.
 *
 * Format 1 lacks the sections of streets.js and the toll and lane flags, so it reads as a map with no such tags.
 * Formats 1 and 2 have hierarchies for 'fastest' and 'expressway' alone.
 */
export function inCurrentFormat(version, summary, sections) {
  if (version >= 3) return { summary, sections };
  return {
    summary: { ...summary, weightings: ['fastest', 'expressway'] },
    sections: { ...NO_STREETS, ...sections },
  };
}
