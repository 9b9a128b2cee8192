import type { WriteContext } from '@/database/schema';
import type { ImportPlan } from '@/features/import/plan/importPlan';
import { planImport } from '@/features/import/plan/planImport';
import { readCsvText } from '@/features/import/table/readCsvText';
import type { DateOrder } from '@/features/import/values/dates';
import { writeImport, type ImportSummary } from '@/features/import/write/writeImport';
import type { FileService } from '@/services/files';

interface ImportContext extends WriteContext {
  files: Pick<FileService, 'getFileSize' | 'readBytes'>;
}

function resolveDateOrder(plan: ImportPlan, answeredOrder: DateOrder | undefined): DateOrder {
  if (plan.dateOrder !== null) return plan.dateOrder;
  if (answeredOrder !== undefined) return answeredOrder;
  const { text, rowNumber, dmy, mdy } = plan.ambiguousDate;
  throw new Error(
    `Date order is ambiguous: "${text}" in row ${rowNumber} is ${dmy} or ${mdy}; pass --date-order dmy or mdy`,
  );
}

/** Runs the steps of the Import CSV screen as Pro. `answeredOrder` applies only to an ambiguous file. */
export async function importCsvFile(
  context: ImportContext,
  uri: string,
  answeredOrder?: DateOrder,
): Promise<ImportSummary> {
  const plan = await planImport(context, await readCsvText(context.files, uri));
  const dateOrder = resolveDateOrder(plan, answeredOrder);
  return writeImport(context, { plan, dateOrder, isPro: true });
}
