interface ApproximateMatch {
  editCount: number;
  startIndex: number;
  endIndex: number;
}

/** Returns the substring of `text` with the smallest Levenshtein distance to `query`; the longest one wins a tie. */
export function findApproximateMatch(query: string, text: string): ApproximateMatch {
  // Element i describes the best match, of the prefix of `query` read so far, that ends at index i of `text`.
  let matches = Array.from({ length: text.length + 1 }, (_, index) => ({ editCount: 0, startIndex: index }));
  for (let queryIndex = 0; queryIndex < query.length; queryIndex++) {
    let left = { editCount: Infinity, startIndex: 0 };
    let diagonal = left;
    matches = matches.map((above, endIndex) => {
      const substitutionCount = diagonal.editCount + (query[queryIndex] === text[endIndex - 1] ? 0 : 1);
      const gap = above.editCount <= left.editCount ? above : left;
      left =
        substitutionCount <= gap.editCount + 1
          ? { editCount: substitutionCount, startIndex: diagonal.startIndex }
          : { editCount: gap.editCount + 1, startIndex: gap.startIndex };
      diagonal = above;
      return left;
    });
  }
  return matches
    .map((match, endIndex) => ({ ...match, endIndex }))
    .reduce((best, match) => (match.editCount <= best.editCount ? match : best));
}
