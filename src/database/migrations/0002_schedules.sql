CREATE TABLE `scheduleVersions` (
	`scheduleId` text NOT NULL,
	`validFrom` text NOT NULL,
	`validTo` text,
	`productId` text NOT NULL,
	`isPaused` integer NOT NULL,
	`dose` real NOT NULL,
	`unit` text NOT NULL,
	`recurrence` text NOT NULL,
	`time` text NOT NULL,
	`startsOn` text NOT NULL,
	`endsOn` text,
	`cycle` text,
	`doseChanges` text NOT NULL,
	PRIMARY KEY(`scheduleId`, `validFrom`),
	FOREIGN KEY (`productId`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `scheduleVersions_validTo` ON `scheduleVersions` (`validTo`);--> statement-breakpoint
CREATE TABLE `skippedOccurrences` (
	`scheduleId` text NOT NULL,
	`scheduledFor` text NOT NULL,
	PRIMARY KEY(`scheduleId`, `scheduledFor`)
);
