import { useEffect, useState } from 'react';
import { ImportPreview } from '@/components/import/ImportPreview';
import { useChosenCsv } from '@/components/import/useCsvChoice';
import { LeaveScreen } from '@/components/ui/LeaveScreen';

export default function ImportScreen() {
  const [table] = useState(useChosenCsv());
  useEffect(() => useChosenCsv.setState(null, true), []);
  return table ? <ImportPreview table={table} /> : <LeaveScreen />;
}
