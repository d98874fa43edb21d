import { normalizeHandle } from '@keelson/core/api/community';
import { type Command, InvalidArgumentError } from 'commander';
import * as z from 'zod';

import { ConfigurationError, type Environment } from '../../config/environment';
import type { Runtime } from '../../dependencies';
import { runWithRuntime } from '../../runtime';
import {
  closeReport,
  listReports,
  type ReportListing,
  updateSuspension,
} from './moderationQueries';

export function addCommunityCommands(program: Command, environment: Environment): void {
  addReportCommands(program.command('reports').description('review reported users'), environment);
  addUserCommands(program.command('users').description('suspend and restore users'), environment);
}

function addReportCommands(reports: Command, environment: Environment): void {
  reports
    .command('list')
    .description('list the open reports, oldest first')
    .option('--all', 'include closed reports')
    .action(({ all }: { all?: true }) =>
      runWithRuntime(environment, async ({ database }) => {
        const listings = await listReports(database.system, all ? undefined : 'open');
        console.log(listings.map(formatReport).join('\n\n') || 'No reports.');
      }),
    );

  reports
    .command('close')
    .description('mark a report as handled')
    .argument('<id>', 'the ID shown by "reports list"', parseReportId)
    .action((reportId: string) =>
      runWithRuntime(environment, async ({ database }) => {
        if (!(await closeReport(database.system, reportId))) {
          throw new ConfigurationError(`No open report has ID ${reportId}. See: reports list`);
        }
        console.log(`Closed report ${reportId}.`);
      }),
    );
}

function addUserCommands(users: Command, environment: Environment): void {
  users
    .command('suspend')
    .description('sign a user out, refuse their sign-in and hide them from everyone')
    .argument('<handle>', "the user's handle", normalizeHandle)
    .action((handle: string) =>
      runWithRuntime(environment, (runtime) => setSuspension(runtime, handle, runtime.clock.now())),
    );

  users
    .command('restore')
    .description('lift a suspension; holdings and follows return as they were')
    .argument('<handle>', "the user's handle", normalizeHandle)
    .action((handle: string) =>
      runWithRuntime(environment, (runtime) => setSuspension(runtime, handle, null)),
    );
}

async function setSuspension(
  { database }: Runtime,
  handle: string,
  suspendedAt: Date | null,
): Promise<void> {
  const isFound = await database.runAsSystem((executor) =>
    updateSuspension(executor, handle, suspendedAt),
  );
  if (!isFound) throw new ConfigurationError(`No user has the handle "${handle}".`);
  console.log(`${suspendedAt ? 'Suspended' : 'Restored'} @${handle}.`);
}

function formatReport(report: ReportListing): string {
  const target = `${formatHandle(report.target_handle)}${report.target_suspended_at ? ' (suspended)' : ''}`;
  // Control characters in a user's text could forge lines or drive the operator's terminal.
  const reason = report.reason.replace(/[\p{Cc}\p{Cf}]+/gu, ' ');
  return [
    `${report.id}  ${report.status}  ${report.created_at.toISOString()}`,
    `  ${target}, reported by ${formatHandle(report.reporter_handle)}`,
    `  ${reason}`,
  ].join('\n');
}

function formatHandle(handle: string | null): string {
  return handle === null ? 'a user without a handle' : `@${handle}`;
}

function parseReportId(value: string): string {
  if (!z.guid().safeParse(value).success) throw new InvalidArgumentError('Expected a UUID.');
  return value;
}
