import { useRef, useState } from 'react';
import type { ReportOptions } from '../../domain/report/reportOptions';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournal } from '../../hooks/useJournal';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useTime';
import { shareReport, type ReportStep } from '../../services/report/shareReport';

interface ReportExport {
  status: 'idle' | 'failed' | ReportStep;
  exportReport(options: ReportOptions): Promise<void>;
}

export function useReportExport(): ReportExport {
  const services = useServices();
  const { database } = useJournal();
  const formatter = useFormatter();
  const today = useToday();
  const markedProductId = useSetting('weightChartProductId');
  const [status, setStatus] = useState<ReportExport['status']>('idle');
  // Android rejects a second share while one is open.
  const isExporting = useRef(false);

  async function exportReport(options: ReportOptions): Promise<void> {
    if (isExporting.current) return;
    isExporting.current = true;
    const { photoStore } = services;
    try {
      await shareReport(
        services,
        { ...options, database, photoStore, formatter, today, markedProductId },
        setStatus,
      );
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
    isExporting.current = false;
  }

  return { status, exportReport };
}
