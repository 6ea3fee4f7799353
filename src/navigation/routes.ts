import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { LabType } from '@/domain/catalog/labTypes';

export type SolverParams = {
  formulaId: string;
  /** Keyed by variable symbol. */
  inputs?: Record<string, { text: string; unitId: string }>;
  unknown?: string;
};

export type PracticeSessionParams =
  | { mode: 'daily' }
  | { mode: 'mistakes' }
  | { mode: 'topic'; topicId: string; planTaskId?: string };

/** Registered in the Learn, Practice and Me stacks, so that Back returns to where they were opened. */
type StudyRoutes = {
  /** Finishing returns to the previous screen, unless `opensTopicOnFinish` is set. */
  Lesson: { lessonId: string; opensTopicOnFinish?: boolean };
  PracticeSession: PracticeSessionParams;
};

type LearnRoutes = StudyRoutes & {
  Atlas: undefined;
  /** `firstFormulaId` is listed before the topic's other formulas. */
  Topic: { topicId: string; firstFormulaId?: string };
};

type SolverRoutes = { Solver: SolverParams | undefined };

type LabsRoutes = { LabList: undefined; Lab: { labType: LabType; presetId?: string } };

type PracticeRoutes = StudyRoutes & { Practice: undefined };

type MeRoutes = StudyRoutes & {
  Me: undefined;
  Progress: undefined;
  PlanList: undefined;
  PlanForm: { planId: string } | undefined;
  PlanDetail: { planId: string };
  Settings: undefined;
  About: undefined;
};

export type TabRoutes = {
  LearnTab: NavigatorScreenParams<LearnRoutes> | undefined;
  SolverTab: NavigatorScreenParams<SolverRoutes> | undefined;
  LabsTab: NavigatorScreenParams<LabsRoutes> | undefined;
  PracticeTab: NavigatorScreenParams<PracticeRoutes> | undefined;
  MeTab: NavigatorScreenParams<MeRoutes> | undefined;
};

export type StackRoutes = LearnRoutes & SolverRoutes & LabsRoutes & PracticeRoutes & MeRoutes;

export type AppNavigation = NativeStackNavigationProp<StackRoutes & TabRoutes>;

export type ScreenProps<Name extends keyof StackRoutes> = {
  route: NativeStackScreenProps<StackRoutes, Name>['route'];
  navigation: AppNavigation;
};
