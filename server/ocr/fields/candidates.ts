/** One piece of evidence for a value of a field. Scores for equal values add up. */
export interface Candidate<Value> {
  value: Value;
  score: number;
}

export interface SelectionThreshold {
  minScore: number;
  /** The factor by which the best score must exceed the second best. */
  minRatio: number;
}

/** Returns the value with the highest summed score, or null if it does not meet `threshold`. */
export function selectCandidate<Value>(
  candidates: Candidate<Value>[],
  threshold: SelectionThreshold,
): Value | null {
  const scores = new Map<Value, number>();
  for (const { value, score } of candidates) scores.set(value, (scores.get(value) ?? 0) + score);
  const [best, secondBest] = [...scores].sort(([, a], [, b]) => b - a);
  if (!best) return null;
  const [value, score] = best;
  const requiredScore = Math.max(threshold.minScore, (secondBest?.[1] ?? 0) * threshold.minRatio);
  return score >= requiredScore ? value : null;
}
