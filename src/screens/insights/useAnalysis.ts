import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { analyzeJournal } from '../../database/insightsRepository';
import type { JournalRevision } from '../../database/journal';
import type { Analysis } from '../../domain/insights/analyzeSeries';
import type { LocalDate } from '../../domain/time/localDate';
import { useJournal } from '../../hooks/useJournal';
import { useToday } from '../../hooks/useTime';

/** Long enough for a screen's transition to finish. */
const ANALYSIS_DELAY_MS = 350;

/** Shared by Home, the list and the detail, so that one revision is analyzed once. */
const analysisCache = new WeakMap<JournalRevision, { today: LocalDate; analysis: Analysis }>();

function findCachedAnalysis(revision: JournalRevision, today: LocalDate): Analysis | null {
  const entry = analysisCache.get(revision);
  return entry?.today === today ? entry.analysis : null;
}

/**
 * Null until the first analysis is ready. It reads a year of records, so it runs shortly after the
 * screen gains focus, never during a render or after each one-tap save.
 */
export function useAnalysis(): Analysis | null {
  const journal = useJournal();
  const today = useToday();
  const [analysis, setAnalysis] = useState(() => findCachedAnalysis(journal.getRevision(), today));
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => {
        // An updater function passes a failed read on to the error boundary.
        setAnalysis(() => {
          const revision = journal.getRevision();
          const result =
            findCachedAnalysis(revision, today) ?? analyzeJournal(revision.database, today);
          analysisCache.set(revision, { today, analysis: result });
          return result;
        });
      }, ANALYSIS_DELAY_MS);
      return () => clearTimeout(timer);
    }, [journal, today]),
  );
  return analysis;
}
