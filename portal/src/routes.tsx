import type { RouteObject } from 'react-router';

import { ForgotPasswordPage } from './account/ForgotPasswordPage';
import { AlarmsPage } from './pages/AlarmsPage';
import { DailyPage } from './pages/DailyPage';
import { LogbookPage } from './pages/LogbookPage';
import { OverviewPage } from './pages/OverviewPage';
import { ReportPage } from './pages/ReportPage';
import { CrashPage, NotFoundPage } from './shell/FallbackPages';
import { LoginGate } from './shell/LoginGate';

export const routes: RouteObject[] = [
  {
    ErrorBoundary: CrashPage,
    children: [
      { path: 'forgot-password', Component: ForgotPasswordPage },
      {
        Component: LoginGate,
        children: [
          { index: true, Component: OverviewPage },
          { path: 'daily', Component: DailyPage },
          { path: 'logbook', Component: LogbookPage },
          { path: 'alarms', Component: AlarmsPage },
          { path: 'report', Component: ReportPage },
          { path: '*', Component: NotFoundPage },
        ],
      },
    ],
  },
];
