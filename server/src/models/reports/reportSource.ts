import type { Config } from '../../config/config';
import { modelServerSource } from '../modelServer';
import type { ModelSource } from '../modelSlot';
import { createEmbeddedReportModel } from './embeddedReportModel';
import type { ReportModel } from './reportModel.types';
import { selfHostedReportModel } from './selfHostedReportModel';

export function reportSource({ reportModel, modelServer, hub }: Config): ModelSource<ReportModel> | null {
  if (reportModel === null) return null;
  if (modelServer) return modelServerSource(modelServer, selfHostedReportModel);
  return createEmbeddedReportModel(reportModel, hub);
}
