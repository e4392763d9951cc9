CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expiresAt" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"token" text PRIMARY KEY NOT NULL,
	"keys" jsonb,
	"sessionId" uuid NOT NULL,
	CONSTRAINT "devices_sessionId_unique" UNIQUE("sessionId")
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"codeHash" text NOT NULL,
	"tries" integer NOT NULL,
	"expiresAt" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "keys" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pairings" (
	"secretHash" text PRIMARY KEY NOT NULL,
	"codeHash" text NOT NULL,
	"device" text NOT NULL,
	"confirmedBy" uuid,
	"expiresAt" timestamp with time zone NOT NULL,
	CONSTRAINT "pairings_codeHash_unique" UNIQUE("codeHash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"userId" uuid NOT NULL,
	"device" text NOT NULL,
	"createdAt" timestamp with time zone NOT NULL,
	"expiresAt" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"signInEmail" text,
	"displayName" text NOT NULL,
	"phone" text NOT NULL,
	"email" text NOT NULL,
	CONSTRAINT "users_signInEmail_unique" UNIQUE("signInEmail")
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"tourId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"company" text NOT NULL,
	"role" text NOT NULL,
	"phone" text NOT NULL,
	"email" text NOT NULL,
	"showDateIds" uuid[] NOT NULL,
	CONSTRAINT "contacts_tourId_id_pk" PRIMARY KEY("tourId","id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"tourId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"showDateId" uuid,
	"visibleTo" jsonb NOT NULL,
	"fileKey" text NOT NULL,
	"fileName" text NOT NULL,
	"mimeType" text NOT NULL,
	"sizeBytes" integer NOT NULL,
	"uploadedBy" uuid,
	"uploadedAt" timestamp with time zone NOT NULL,
	CONSTRAINT "documents_tourId_id_pk" PRIMARY KEY("tourId","id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"tourId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "groups_tourId_id_pk" PRIMARY KEY("tourId","id")
);
--> statement-breakpoint
CREATE TABLE "invitation_requests" (
	"tourId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"showDateId" uuid NOT NULL,
	"showId" uuid,
	"requesterId" uuid,
	"guestName" text NOT NULL,
	"places" integer NOT NULL,
	"note" text NOT NULL,
	"status" text NOT NULL,
	"reply" text NOT NULL,
	"decidedAt" timestamp with time zone,
	CONSTRAINT "invitation_requests_tourId_id_pk" PRIMARY KEY("tourId","id")
);
--> statement-breakpoint
CREATE TABLE "lodgings" (
	"tourId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"placeId" uuid NOT NULL,
	"checkInDate" date NOT NULL,
	"checkInTime" text,
	"checkOutDate" date NOT NULL,
	"checkOutTime" text,
	"timeZone" text NOT NULL,
	"guests" jsonb NOT NULL,
	"notes" text NOT NULL,
	CONSTRAINT "lodgings_tourId_id_pk" PRIMARY KEY("tourId","id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"tourId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"userId" uuid,
	"role" text NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"email" text NOT NULL,
	"jobTitle" text NOT NULL,
	"groupIds" uuid[] NOT NULL,
	"joinedAt" timestamp with time zone,
	CONSTRAINT "memberships_tourId_id_pk" PRIMARY KEY("tourId","id")
);
--> statement-breakpoint
CREATE TABLE "notice_receipts" (
	"tourId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"noticeId" uuid NOT NULL,
	"recipientId" uuid NOT NULL,
	"readAt" timestamp with time zone,
	"acknowledgedAt" timestamp with time zone,
	CONSTRAINT "notice_receipts_tourId_id_pk" PRIMARY KEY("tourId","id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"tourId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"fromId" uuid,
	"showDateId" uuid,
	"requestId" uuid,
	"recipients" uuid[] NOT NULL,
	"sentAt" timestamp with time zone NOT NULL,
	CONSTRAINT "notices_tourId_id_pk" PRIMARY KEY("tourId","id")
);
--> statement-breakpoint
CREATE TABLE "places" (
	"tourId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"city" text NOT NULL,
	"country" text,
	"timeZone" text,
	"lat" double precision,
	"lng" double precision,
	"precision" text,
	"accessInfo" text NOT NULL,
	"phone" text NOT NULL,
	CONSTRAINT "places_tourId_id_pk" PRIMARY KEY("tourId","id")
);
--> statement-breakpoint
CREATE TABLE "room_assignments" (
	"tourId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"lodgingId" uuid NOT NULL,
	"roomType" text NOT NULL,
	"roomNumber" text NOT NULL,
	"occupants" uuid[] NOT NULL,
	CONSTRAINT "room_assignments_tourId_id_pk" PRIMARY KEY("tourId","id")
);
--> statement-breakpoint
CREATE TABLE "schedule_items" (
	"tourId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"showDateId" uuid NOT NULL,
	"title" text NOT NULL,
	"start" text,
	"end" text,
	"dayOffset" integer NOT NULL,
	"tbc" boolean NOT NULL,
	"private" boolean NOT NULL,
	"show" boolean NOT NULL,
	"placeId" uuid,
	"assignees" jsonb NOT NULL,
	"notes" text NOT NULL,
	CONSTRAINT "schedule_items_tourId_id_pk" PRIMARY KEY("tourId","id")
);
--> statement-breakpoint
CREATE TABLE "show_dates" (
	"tourId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"date" date NOT NULL,
	"status" text NOT NULL,
	"title" text NOT NULL,
	"city" text NOT NULL,
	"country" text,
	"timeZone" text NOT NULL,
	"venueId" uuid,
	"notes" text NOT NULL,
	CONSTRAINT "show_dates_tourId_id_pk" PRIMARY KEY("tourId","id")
);
--> statement-breakpoint
CREATE TABLE "tours" (
	"tourId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"updatedAt" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"shareRooming" boolean NOT NULL,
	"sample" boolean NOT NULL,
	"createdBy" uuid,
	CONSTRAINT "tours_tourId_id_pk" PRIMARY KEY("tourId","id")
);
--> statement-breakpoint
CREATE TABLE "deletions" (
	"tourId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "deletions_tourId_id_version_pk" PRIMARY KEY("tourId","id","version")
);
--> statement-breakpoint
CREATE TABLE "history" (
	"tourId" uuid NOT NULL,
	"version" integer NOT NULL,
	"command" text NOT NULL,
	"actorId" uuid,
	"at" timestamp with time zone NOT NULL,
	"changes" jsonb NOT NULL,
	"keyHash" text,
	"inputHash" text,
	CONSTRAINT "history_tourId_version_pk" PRIMARY KEY("tourId","version")
);
--> statement-breakpoint
CREATE TABLE "personal_links" (
	"secretHash" text PRIMARY KEY NOT NULL,
	"tourId" uuid NOT NULL,
	"membershipId" uuid NOT NULL,
	"issuedBy" uuid NOT NULL,
	"expiresAt" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tour_heads" (
	"tourId" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"inviteCode" text NOT NULL,
	CONSTRAINT "tour_heads_inviteCode_unique" UNIQUE("inviteCode")
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_sessionId_sessions_id_fk" FOREIGN KEY ("sessionId") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairings" ADD CONSTRAINT "pairings_confirmedBy_sessions_id_fk" FOREIGN KEY ("confirmedBy") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "document_showDateId_fk" FOREIGN KEY ("tourId","showDateId") REFERENCES "public"."show_dates"("tourId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "document_uploadedBy_fk" FOREIGN KEY ("tourId","uploadedBy") REFERENCES "public"."memberships"("tourId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_requests" ADD CONSTRAINT "invitation_requests_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_requests" ADD CONSTRAINT "invitationRequest_showDateId_fk" FOREIGN KEY ("tourId","showDateId") REFERENCES "public"."show_dates"("tourId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_requests" ADD CONSTRAINT "invitationRequest_showId_fk" FOREIGN KEY ("tourId","showId") REFERENCES "public"."schedule_items"("tourId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_requests" ADD CONSTRAINT "invitationRequest_requesterId_fk" FOREIGN KEY ("tourId","requesterId") REFERENCES "public"."memberships"("tourId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lodgings" ADD CONSTRAINT "lodgings_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lodgings" ADD CONSTRAINT "lodging_placeId_fk" FOREIGN KEY ("tourId","placeId") REFERENCES "public"."places"("tourId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_receipts" ADD CONSTRAINT "notice_receipts_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_receipts" ADD CONSTRAINT "noticeReceipt_noticeId_fk" FOREIGN KEY ("tourId","noticeId") REFERENCES "public"."notices"("tourId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_receipts" ADD CONSTRAINT "noticeReceipt_recipientId_fk" FOREIGN KEY ("tourId","recipientId") REFERENCES "public"."memberships"("tourId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notice_fromId_fk" FOREIGN KEY ("tourId","fromId") REFERENCES "public"."memberships"("tourId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notice_showDateId_fk" FOREIGN KEY ("tourId","showDateId") REFERENCES "public"."show_dates"("tourId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notice_requestId_fk" FOREIGN KEY ("tourId","requestId") REFERENCES "public"."invitation_requests"("tourId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_assignments" ADD CONSTRAINT "room_assignments_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_assignments" ADD CONSTRAINT "roomAssignment_lodgingId_fk" FOREIGN KEY ("tourId","lodgingId") REFERENCES "public"."lodgings"("tourId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD CONSTRAINT "schedule_items_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD CONSTRAINT "scheduleItem_showDateId_fk" FOREIGN KEY ("tourId","showDateId") REFERENCES "public"."show_dates"("tourId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD CONSTRAINT "scheduleItem_placeId_fk" FOREIGN KEY ("tourId","placeId") REFERENCES "public"."places"("tourId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "show_dates" ADD CONSTRAINT "show_dates_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "show_dates" ADD CONSTRAINT "showDate_venueId_fk" FOREIGN KEY ("tourId","venueId") REFERENCES "public"."places"("tourId","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tours" ADD CONSTRAINT "tours_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletions" ADD CONSTRAINT "deletions_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history" ADD CONSTRAINT "history_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personal_links" ADD CONSTRAINT "personal_links_tourId_tour_heads_tourId_fk" FOREIGN KEY ("tourId") REFERENCES "public"."tour_heads"("tourId") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personal_links" ADD CONSTRAINT "personal_links_issuedBy_users_id_fk" FOREIGN KEY ("issuedBy") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_userId_index" ON "sessions" USING btree ("userId");--> statement-breakpoint
CREATE INDEX "documents_tourId_showDateId_index" ON "documents" USING btree ("tourId","showDateId");--> statement-breakpoint
CREATE INDEX "documents_tourId_uploadedBy_index" ON "documents" USING btree ("tourId","uploadedBy");--> statement-breakpoint
CREATE INDEX "invitation_requests_tourId_showDateId_index" ON "invitation_requests" USING btree ("tourId","showDateId");--> statement-breakpoint
CREATE INDEX "invitation_requests_tourId_showId_index" ON "invitation_requests" USING btree ("tourId","showId");--> statement-breakpoint
CREATE INDEX "invitation_requests_tourId_requesterId_index" ON "invitation_requests" USING btree ("tourId","requesterId");--> statement-breakpoint
CREATE INDEX "lodgings_tourId_placeId_index" ON "lodgings" USING btree ("tourId","placeId");--> statement-breakpoint
CREATE INDEX "notice_receipts_tourId_noticeId_index" ON "notice_receipts" USING btree ("tourId","noticeId");--> statement-breakpoint
CREATE INDEX "notice_receipts_tourId_recipientId_index" ON "notice_receipts" USING btree ("tourId","recipientId");--> statement-breakpoint
CREATE INDEX "notices_tourId_fromId_index" ON "notices" USING btree ("tourId","fromId");--> statement-breakpoint
CREATE INDEX "notices_tourId_showDateId_index" ON "notices" USING btree ("tourId","showDateId");--> statement-breakpoint
CREATE INDEX "notices_tourId_requestId_index" ON "notices" USING btree ("tourId","requestId");--> statement-breakpoint
CREATE INDEX "room_assignments_tourId_lodgingId_index" ON "room_assignments" USING btree ("tourId","lodgingId");--> statement-breakpoint
CREATE INDEX "schedule_items_tourId_showDateId_index" ON "schedule_items" USING btree ("tourId","showDateId");--> statement-breakpoint
CREATE INDEX "schedule_items_tourId_placeId_index" ON "schedule_items" USING btree ("tourId","placeId");--> statement-breakpoint
CREATE INDEX "show_dates_tourId_venueId_index" ON "show_dates" USING btree ("tourId","venueId");--> statement-breakpoint
CREATE UNIQUE INDEX "history_tourId_keyHash_index" ON "history" USING btree ("tourId","keyHash") WHERE "history"."keyHash" is not null;--> statement-breakpoint
CREATE INDEX "personal_links_tourId_index" ON "personal_links" USING btree ("tourId");