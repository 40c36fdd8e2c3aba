import * as z from 'zod';
import type { Attachment } from './attachment.ts';
import { day, id, text } from './fields.ts';
import type { LocationAudit } from './locationAudit.ts';
import type { Answer, Question } from './monitoring.ts';
import type { Order, OrderLine } from './order.ts';
import type { PaymentMethod } from './payment.ts';
import type { Return } from './return.ts';
import type { ActivityStep } from './step.ts';
import type { TargetMetric } from './target.ts';
import type { AssetAudit } from './tradeAsset.ts';
import type { Role } from './user.ts';
import type { Visit } from './visit.ts';

export const REPORT_PAGE_SIZE = 60;

/** Why a shelf is empty, in the order in which goods travel. */
export const GAP_CAUSES = [
  'not_ordered',
  'awaiting_confirmation',
  'not_delivered',
  'delivered_short',
  'not_shelved',
] as const;
export type GapCause = (typeof GAP_CAUSES)[number];

/** How a mandatory product stands at a store in a period. The last two count as present. */
export const PRESENCES = ['missing', 'unchecked', 'on_shelf', 'delivered'] as const;
export type Presence = (typeof PRESENCES)[number];

/** The KPIs that are made of visits. */
const VISIT_KPIS = [
  'visits',
  'compliance',
  'perfect_store',
  'strike_rate',
  'route_adherence',
] as const;
export type VisitKpi = (typeof VISIT_KPIS)[number];

export const STOP_OUTCOMES = ['done', 'missed', 'open'] as const;
export type StopOutcome = (typeof STOP_OUTCOMES)[number];

const reportDay = day.regex(/^[12]/, 'Use a day, such as 2027-03-31');

/** Each report heeds the filters that bear on it. The days are the company's, and default to this month's. */
export const reportFilterSchema = z
  .object({
    from: reportDay,
    to: reportDay,
    territoryId: id,
    userId: id,
    productId: id,
    monitoringId: id,
    questionId: text(64),
    value: text(200),
    cause: z.enum(GAP_CAUSES),
    presence: z.enum(PRESENCES),
    kpi: z.enum(VISIT_KPIS),
    outcome: z.enum(STOP_OUTCOMES),
    offset: z.coerce.number().int().min(0).max(1_000_000),
  })
  .partial();
export type ReportFilter = z.infer<typeof reportFilterSchema>;

type Named = { id: string; name: string };
type Place = { lat: number | null; lng: number | null };
/** Who did something, where and when. */
type Work = { id: string; at: string; customerId: string; customerName: string; userName: string };

export type MemberKpis = { userId: string } & Record<TargetMetric, number | null>;

/** Stops are visits and deliveries. */
export type MemberProgress = Named & {
  role: Role;
  stops: number;
  done: number;
  missed: number;
  sales: number;
  nowAt: string | null;
  /** False for someone from elsewhere with work in these stores. Their phones are not listed. */
  inTeam: boolean;
  phones: { name: string; syncedAt: string }[];
};

export type ReportedStop = Work & { kind: 'visit' | 'delivery'; outcome: StopOutcome };

/** A store and one of its mandatory products. */
export type DistributionPair = Pick<Work, 'id' | 'customerId' | 'customerName'> & {
  productId: string;
  productName: string;
  presence: Presence;
};

export type DaySales = { day: string; amount: number };
export type ProductSales = Named & { qty: number; amount: number };
export type SaleDocument = Work & {
  kind: 'order' | 'return';
  number: string | null;
  amount: number;
};

export type StoreScores = {
  territories: (Named & { score: number; stores: number })[];
  worst: (Work & { score: number })[];
};

export type Overdue = {
  amount: number;
  invoices: number;
  customers: (Named & { amount: number; days: number })[];
};

export type CampaignCoverage = {
  territories: (Named & { stores: number; covered: number })[];
  /** The first page of the stores with no answer yet. */
  waiting: Named[];
};

/** `points`, from 0 to 100, is what the visit adds to the ratio asked for as `kpi`. */
export type ReportedVisit = Work &
  Pick<Visit, 'status' | 'storeScore' | 'flags'> & { points: number | null };
export type ReportedPhoto = Work & { visitId: string | null };
export type ReportedAnswer = Work &
  Place &
  Pick<Answer, 'visitId' | 'value' | 'photoIds' | 'category' | 'source'> &
  Pick<Question, 'label' | 'type'> & { monitoringName: string; productName: string | null };

/** Numbers have an average; yes/no and choices have their values counted. */
export type AnswerSummary = {
  count: number;
  average: number | null;
  values: { value: string; count: number }[];
};

export type VisitReview = {
  visit: Visit;
  customer: Named & Place;
  userName: string;
  steps: ActivityStep[];
  answers: ReportedAnswer[];
  checks: (Named & Place & { score: number; finished: boolean; wrongProducts: string[] })[];
  locations: (LocationAudit & { productName: string })[];
  assets: (AssetAudit & { type: string | null })[];
  documents: (Place & {
    id: string;
    kind: 'order' | 'return' | 'payment';
    number: string | null;
    amount: number;
    at: string;
  })[];
  photos: (Place & { id: string })[];
};

export type ReportedDocument = Work & {
  number: string | null;
  amount: number;
  note: string;
  attachments: Attachment[];
  content:
    | (Pick<Order, 'status' | 'deliveredTotal'> & {
        kind: 'order';
        lines: (OrderLine & { product: { name: string; price: number } | null })[];
      })
    | (Pick<Return, 'status' | 'qty' | 'reason'> & { kind: 'return'; productName: string })
    | {
        kind: 'payment';
        method: PaymentMethod;
        payments: {
          id: string;
          amount: number;
          invoiceNumber: string | null;
          reversalReason: string | null;
          refunded: boolean | null;
        }[];
      };
};

/** A mandatory product that was missing when last looked for. */
export type ShelfGap = Work & {
  visitId: string;
  productId: string;
  productName: string;
  cause: GapCause;
  /** The store's latest order of the product, if it explains the cause. */
  order: { id: string; at: string; ordered: number; delivered: number | null } | null;
  fixerId: string;
  fixerName: string;
};
