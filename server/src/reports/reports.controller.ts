import { Controller, Get, Param, Query } from '@nestjs/common';
import {
  id,
  month,
  monthRange,
  OFFICE,
  reportFilterSchema,
  ROLES,
  SELLERS,
  type AnswerSummary,
  type CampaignCoverage,
  type DaySales,
  type DistributionPair,
  type GapCause,
  type Kpis,
  type MemberKpis,
  type MemberProgress,
  type Overdue,
  type Presence,
  type ProductSales,
  type ReportedAnswer,
  type ReportedDocument,
  type ReportedPhoto,
  type ReportedStop,
  type ReportedVisit,
  type ReportFilter,
  type SaleDocument,
  type ShelfGap,
  type StoreScores,
  type VisitReview,
} from '@shelfround/domain';
import { DataSource } from 'typeorm';
import * as z from 'zod';
import { Allow, CurrentCaller } from '../auth/access.decorators.ts';
import type { Caller } from '../auth/caller.ts';
import { listAnswers, summariseAnswers } from './answers.ts';
import { campaignCoverage } from './coverage.ts';
import { countPairs, listPairs } from './distribution.ts';
import { readDocument } from './documents.ts';
import { countGaps, listGaps } from './empty-shelves.ts';
import { teamKpis, userKpis } from './kpis.ts';
import { overdueReceivables } from './overdue.ts';
import { listPhotos } from './photos.ts';
import { listStops, teamProgress } from './progress.ts';
import { openReport, type Report } from './report.ts';
import { saleDocuments, salesByDay, salesByProduct } from './sales.ts';
import { reviewVisit } from './visit-review.ts';
import { listVisits, storeScores } from './visits.ts';

const FILTER = { schema: reportFilterSchema };
const MONTHLY = { schema: z.object({ userId: id, territoryId: id, month }).partial() };
type Monthly = z.infer<typeof MONTHLY.schema>;

@Controller('reports')
@Allow(...OFFICE)
export class ReportsController {
  constructor(private readonly database: DataSource) {}

  @Get('kpis')
  @Allow(...ROLES)
  kpis(@CurrentCaller() caller: Caller, @Query(MONTHLY) asked: Monthly): Promise<Kpis> {
    return this.openMonth(caller, asked).then(userKpis);
  }

  @Get('team-kpis')
  teamKpis(@CurrentCaller() caller: Caller, @Query(MONTHLY) asked: Monthly): Promise<MemberKpis[]> {
    return this.openMonth(caller, asked).then(teamKpis);
  }

  @Get('progress')
  progress(
    @CurrentCaller() caller: Caller,
    @Query(FILTER) filter: ReportFilter,
  ): Promise<MemberProgress[]> {
    return this.open(caller, filter).then(teamProgress);
  }

  @Get('stops')
  stops(
    @CurrentCaller() caller: Caller,
    @Query(FILTER) filter: ReportFilter,
  ): Promise<ReportedStop[]> {
    return this.open(caller, filter).then(listStops);
  }

  @Get('distribution')
  @Allow(...SELLERS)
  distribution(
    @CurrentCaller() caller: Caller,
    @Query(FILTER) filter: ReportFilter,
  ): Promise<DistributionPair[]> {
    return this.open(caller, filter).then(listPairs);
  }

  @Get('distribution/summary')
  @Allow(...SELLERS)
  distributionSummary(
    @CurrentCaller() caller: Caller,
    @Query(FILTER) filter: ReportFilter,
  ): Promise<Record<Presence, number>> {
    return this.open(caller, filter).then(countPairs);
  }

  @Get('sales')
  @Allow(...SELLERS)
  sales(
    @CurrentCaller() caller: Caller,
    @Query(FILTER) filter: ReportFilter,
  ): Promise<SaleDocument[]> {
    return this.open(caller, filter).then(saleDocuments);
  }

  @Get('sales/days')
  salesByDay(
    @CurrentCaller() caller: Caller,
    @Query(FILTER) filter: ReportFilter,
  ): Promise<DaySales[]> {
    return this.open(caller, filter).then(salesByDay);
  }

  @Get('sales/products')
  salesByProduct(
    @CurrentCaller() caller: Caller,
    @Query(FILTER) filter: ReportFilter,
  ): Promise<ProductSales[]> {
    return this.open(caller, filter).then(salesByProduct);
  }

  @Get('stores')
  stores(
    @CurrentCaller() caller: Caller,
    @Query(FILTER) filter: ReportFilter,
  ): Promise<StoreScores> {
    return this.open(caller, filter).then(storeScores);
  }

  @Get('overdue')
  overdue(@CurrentCaller() caller: Caller, @Query(FILTER) filter: ReportFilter): Promise<Overdue> {
    return this.open(caller, filter).then(overdueReceivables);
  }

  @Get('answers')
  answers(
    @CurrentCaller() caller: Caller,
    @Query(FILTER) filter: ReportFilter,
  ): Promise<ReportedAnswer[]> {
    return this.open(caller, filter).then(listAnswers);
  }

  @Get('answers/summary')
  answerSummary(
    @CurrentCaller() caller: Caller,
    @Query(FILTER) filter: ReportFilter,
  ): Promise<AnswerSummary> {
    return this.open(caller, filter).then(summariseAnswers);
  }

  @Get('photos')
  photos(
    @CurrentCaller() caller: Caller,
    @Query(FILTER) filter: ReportFilter,
  ): Promise<ReportedPhoto[]> {
    return this.open(caller, filter).then(listPhotos);
  }

  @Get('empty-shelves')
  emptyShelves(
    @CurrentCaller() caller: Caller,
    @Query(FILTER) filter: ReportFilter,
  ): Promise<ShelfGap[]> {
    return this.open(caller, filter).then(listGaps);
  }

  @Get('empty-shelves/causes')
  gapCauses(
    @CurrentCaller() caller: Caller,
    @Query(FILTER) filter: ReportFilter,
  ): Promise<Record<GapCause, number>> {
    return this.open(caller, filter).then(countGaps);
  }

  @Get('visits')
  @Allow(...SELLERS)
  visits(
    @CurrentCaller() caller: Caller,
    @Query(FILTER) filter: ReportFilter,
  ): Promise<ReportedVisit[]> {
    return this.open(caller, filter).then(listVisits);
  }

  @Get('visits/:id')
  @Allow(...SELLERS)
  async visit(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: id }) visitId: string,
  ): Promise<VisitReview> {
    return reviewVisit(await this.open(caller, {}), visitId);
  }

  @Get('documents/:id')
  @Allow(...ROLES)
  async document(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: id }) documentId: string,
  ): Promise<ReportedDocument> {
    return readDocument(await this.open(caller, {}), documentId);
  }

  @Get('campaigns/:id')
  async campaign(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: id }) campaignId: string,
  ): Promise<CampaignCoverage> {
    return campaignCoverage(await this.open(caller, {}), campaignId);
  }

  private open(caller: Caller, filter: ReportFilter): Promise<Report> {
    return openReport(this.database, caller, filter);
  }

  private openMonth(caller: Caller, { month: period, ...filter }: Monthly): Promise<Report> {
    return this.open(caller, { ...filter, ...(period && monthRange(period)) });
  }
}
