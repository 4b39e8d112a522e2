CREATE TABLE `productAliases` (
	`productId` text NOT NULL,
	`name` text NOT NULL,
	PRIMARY KEY(`productId`, `name`),
	FOREIGN KEY (`productId`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
