CREATE TABLE `activityDays` (
	`localDate` text PRIMARY KEY NOT NULL,
	`steps` integer,
	`activeKcal` real,
	`workouts` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chatMessages` (
	`id` text PRIMARY KEY NOT NULL,
	`threadId` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`at` integer NOT NULL,
	FOREIGN KEY (`threadId`) REFERENCES `chatThreads`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `chatMessages_thread` ON `chatMessages` (`threadId`,`at`);--> statement-breakpoint
CREATE TABLE `chatThreads` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `chatThreads_updated` ON `chatThreads` (`updatedAt`);--> statement-breakpoint
CREATE TABLE `injections` (
	`id` text PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`localDate` text NOT NULL,
	`localTime` text NOT NULL,
	`productId` text NOT NULL,
	`dose` real NOT NULL,
	`unit` text NOT NULL,
	`convertedDose` real,
	`deductedQuantity` real NOT NULL,
	`siteCode` text,
	`scheduleId` text,
	`scheduledFor` text,
	`notes` text NOT NULL,
	FOREIGN KEY (`productId`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `injections_date` ON `injections` (`localDate`,`at`);--> statement-breakpoint
CREATE INDEX `injections_product` ON `injections` (`productId`,`localDate`,`at`);--> statement-breakpoint
CREATE INDEX `injections_site` ON `injections` (`siteCode`,`at`);--> statement-breakpoint
CREATE INDEX `injections_occurrence` ON `injections` (`scheduleId`,`scheduledFor`);--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`form` text NOT NULL,
	`unit` text NOT NULL,
	`strength` real,
	`volumeMl` real,
	`quantityOnHand` real NOT NULL,
	`restockedQuantity` real NOT NULL,
	`reorderAt` real,
	`expiresOn` text,
	`openedOn` text,
	`useWithinDays` integer,
	`halfLifeHours` real,
	`notes` text NOT NULL,
	`createdAt` integer NOT NULL,
	`deletedAt` integer
);
--> statement-breakpoint
CREATE TABLE `meals` (
	`id` text PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`localDate` text NOT NULL,
	`localTime` text NOT NULL,
	`name` text NOT NULL,
	`kcal` real NOT NULL,
	`proteinG` real,
	`carbsG` real,
	`fatG` real,
	`source` text NOT NULL,
	`photoFileName` text,
	`items` text
);
--> statement-breakpoint
CREATE INDEX `meals_date` ON `meals` (`localDate`,`at`);--> statement-breakpoint
CREATE TABLE `waterLogs` (
	`id` text PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`localDate` text NOT NULL,
	`localTime` text NOT NULL,
	`ml` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `waterLogs_date` ON `waterLogs` (`localDate`,`at`);--> statement-breakpoint
CREATE TABLE `goals` (
	`id` integer PRIMARY KEY NOT NULL,
	`kcal` real NOT NULL,
	`proteinG` real NOT NULL,
	`carbsG` real NOT NULL,
	`fatG` real NOT NULL,
	`waterMl` real NOT NULL,
	`weightTargetKg` real
);
--> statement-breakpoint
CREATE TABLE `labMarkers` (
	`id` text PRIMARY KEY NOT NULL,
	`panelId` text NOT NULL,
	`sortIndex` integer NOT NULL,
	`name` text NOT NULL,
	`nameKey` text NOT NULL,
	`comparator` text,
	`value` real NOT NULL,
	`unit` text NOT NULL,
	`refLow` real,
	`refHigh` real,
	FOREIGN KEY (`panelId`) REFERENCES `labPanels`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `labMarkers_panel` ON `labMarkers` (`panelId`);--> statement-breakpoint
CREATE INDEX `labMarkers_name` ON `labMarkers` (`nameKey`);--> statement-breakpoint
CREATE TABLE `labPanels` (
	`id` text PRIMARY KEY NOT NULL,
	`localDate` text NOT NULL,
	`labName` text
);
--> statement-breakpoint
CREATE INDEX `labPanels_date` ON `labPanels` (`localDate`);--> statement-breakpoint
CREATE TABLE `progressPhotos` (
	`id` text PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`localDate` text NOT NULL,
	`localTime` text NOT NULL,
	`fileName` text NOT NULL,
	`pose` text
);
--> statement-breakpoint
CREATE INDEX `progressPhotos_date` ON `progressPhotos` (`localDate`,`at`);--> statement-breakpoint
CREATE TABLE `bodyMetrics` (
	`id` text PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`localDate` text NOT NULL,
	`localTime` text NOT NULL,
	`kind` text NOT NULL,
	`value` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `bodyMetrics_date` ON `bodyMetrics` (`kind`,`localDate`,`at`,`value`);--> statement-breakpoint
CREATE TABLE `sleepLogs` (
	`id` text PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`localDate` text NOT NULL,
	`localTime` text NOT NULL,
	`bedAt` integer NOT NULL,
	`bedLocalDate` text NOT NULL,
	`bedLocalTime` text NOT NULL,
	`durationMin` integer NOT NULL,
	`quality` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sleepLogs_date` ON `sleepLogs` (`localDate`,`at`,`durationMin`,`quality`);--> statement-breakpoint
CREATE TABLE `sideEffects` (
	`id` text PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`localDate` text NOT NULL,
	`localTime` text NOT NULL,
	`symptom` text NOT NULL,
	`severity` integer NOT NULL,
	`durationMin` integer,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sideEffects_date` ON `sideEffects` (`localDate`,`at`);