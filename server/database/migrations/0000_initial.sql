CREATE TABLE `actions` (
	`id` varchar(36) NOT NULL,
	`restaurant_id` varchar(36) NOT NULL,
	`device_id` varchar(36) NOT NULL,
	`revision` bigint NOT NULL,
	`at` datetime(3) NOT NULL,
	`received_at` datetime(3) NOT NULL,
	`notice` varchar(255),
	CONSTRAINT `actions_restaurant_id_id_pk` PRIMARY KEY(`restaurant_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `codes` (
	`subject_hash` varchar(64) NOT NULL,
	`code_hash` varchar(64) NOT NULL,
	`tries_left` int NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `codes_subject_hash` PRIMARY KEY(`subject_hash`)
);
--> statement-breakpoint
CREATE TABLE `daily_stats` (
	`restaurant_id` varchar(36) NOT NULL,
	`date` date NOT NULL,
	`hour` int NOT NULL,
	`parties` int NOT NULL,
	`seated` int NOT NULL,
	`no_shows` int NOT NULL,
	`avg_wait_min` double,
	`median_wait_min` double,
	`wait_tally` json NOT NULL,
	`erased` json NOT NULL,
	CONSTRAINT `daily_stats_restaurant_id_date_hour_pk` PRIMARY KEY(`restaurant_id`,`date`,`hour`)
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` varchar(36) NOT NULL,
	`restaurant_id` varchar(36) NOT NULL,
	`tier` enum('starter','unlimited') NOT NULL DEFAULT 'starter',
	`subscription_expires_at` datetime(3),
	`push_token` varchar(255),
	`training_done` boolean NOT NULL DEFAULT false,
	CONSTRAINT `devices_restaurant_id_id_pk` PRIMARY KEY(`restaurant_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `gateway_receipts` (
	`provider_id` varchar(255) NOT NULL,
	`status` enum('delivered','failed','received') NOT NULL,
	`at` datetime(3) NOT NULL,
	CONSTRAINT `gateway_receipts_provider_id_status_pk` PRIMARY KEY(`provider_id`,`status`)
);
--> statement-breakpoint
CREATE TABLE `licenses` (
	`key_hash` varchar(64) NOT NULL,
	`months` int NOT NULL,
	`redeemed_at` datetime(3),
	CONSTRAINT `licenses_key_hash` PRIMARY KEY(`key_hash`)
);
--> statement-breakpoint
CREATE TABLE `members` (
	`id` varchar(36) NOT NULL,
	`restaurant_id` varchar(36) NOT NULL,
	`user_id` varchar(36) NOT NULL,
	`role` enum('host','manager') NOT NULL,
	`last_seen_at` datetime(3),
	CONSTRAINT `members_restaurant_id_id_pk` PRIMARY KEY(`restaurant_id`,`id`),
	CONSTRAINT `members_once` UNIQUE(`user_id`,`restaurant_id`)
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` varchar(36) NOT NULL,
	`restaurant_id` varchar(36) NOT NULL,
	`party_id` varchar(36) NOT NULL,
	`direction` enum('out','in') NOT NULL,
	`template` enum('added','ready'),
	`body` text NOT NULL,
	`provider_id` varchar(255),
	`status` enum('queued','sent','delivered','failed','received') NOT NULL,
	`failure` varchar(20),
	`at` datetime(3) NOT NULL,
	`read` boolean NOT NULL,
	`claimed_at` datetime(3),
	CONSTRAINT `messages_restaurant_id_id_pk` PRIMARY KEY(`restaurant_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `monthly_usage` (
	`restaurant_id` varchar(36) NOT NULL,
	`month` varchar(7) NOT NULL,
	`device_id` varchar(36) NOT NULL,
	`parties_added` int NOT NULL,
	CONSTRAINT `monthly_usage_restaurant_id_month_device_id_pk` PRIMARY KEY(`restaurant_id`,`month`,`device_id`)
);
--> statement-breakpoint
CREATE TABLE `opt_outs` (
	`phone_hash` varchar(64) NOT NULL,
	CONSTRAINT `opt_outs_phone_hash` PRIMARY KEY(`phone_hash`)
);
--> statement-breakpoint
CREATE TABLE `parties` (
	`id` varchar(36) NOT NULL,
	`restaurant_id` varchar(36) NOT NULL,
	`name` varchar(80) NOT NULL,
	`size` int NOT NULL,
	`phone` varchar(20),
	`opted_out` boolean NOT NULL,
	`link_token` varchar(22),
	`notes` varchar(500) NOT NULL,
	`source` enum('walkin','remote') NOT NULL,
	`status` enum('waiting','notified','confirmed','seated','cancelled','noshow') NOT NULL,
	`quoted_min` int NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`notified_at` datetime(3),
	`confirmed_at` datetime(3),
	`seated_at` datetime(3),
	`table_id` varchar(36),
	`shift_id` varchar(36),
	`closed_at` datetime(3),
	`date` date NOT NULL,
	`hour` int NOT NULL,
	`filed` boolean NOT NULL,
	CONSTRAINT `parties_restaurant_id_id_pk` PRIMARY KEY(`restaurant_id`,`id`),
	CONSTRAINT `parties_link` UNIQUE(`link_token`)
);
--> statement-breakpoint
CREATE TABLE `rate_limits` (
	`key` varchar(255) NOT NULL,
	`points` int NOT NULL DEFAULT 0,
	`expire` bigint unsigned,
	CONSTRAINT `rate_limits_key` PRIMARY KEY(`key`)
);
--> statement-breakpoint
CREATE TABLE `restaurants` (
	`id` varchar(36) NOT NULL,
	`name` varchar(80) NOT NULL,
	`time_zone` varchar(64) NOT NULL,
	`country` varchar(2) NOT NULL,
	`capacity` int NOT NULL,
	`default_quote_min` int NOT NULL,
	`remote_join_enabled` boolean NOT NULL,
	`list_open` boolean NOT NULL,
	`public_slug` varchar(64) NOT NULL,
	`templates` json NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`revision` bigint NOT NULL DEFAULT 0,
	CONSTRAINT `restaurants_id` PRIMARY KEY(`id`),
	CONSTRAINT `restaurants_slug` UNIQUE(`public_slug`)
);
--> statement-breakpoint
CREATE TABLE `rooms` (
	`id` varchar(36) NOT NULL,
	`restaurant_id` varchar(36) NOT NULL,
	`name` varchar(80) NOT NULL,
	`order` int NOT NULL,
	CONSTRAINT `rooms_restaurant_id_id_pk` PRIMARY KEY(`restaurant_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `servers` (
	`id` varchar(36) NOT NULL,
	`restaurant_id` varchar(36) NOT NULL,
	`name` varchar(80) NOT NULL,
	`active` boolean NOT NULL,
	`color_index` int NOT NULL,
	CONSTRAINT `servers_restaurant_id_id_pk` PRIMARY KEY(`restaurant_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` varchar(64) NOT NULL,
	`user_id` varchar(36) NOT NULL,
	`device_id` varchar(36) NOT NULL,
	`last_used_at` datetime(3) NOT NULL,
	CONSTRAINT `sessions_token_hash` PRIMARY KEY(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `shifts` (
	`id` varchar(36) NOT NULL,
	`restaurant_id` varchar(36) NOT NULL,
	`server_id` varchar(36) NOT NULL,
	`date` date NOT NULL,
	`start_at` datetime(3) NOT NULL,
	`end_at` datetime(3),
	`table_ids` json NOT NULL,
	`rotation_order` int NOT NULL,
	`seatings` json NOT NULL,
	`guests_seated` int NOT NULL,
	`last_seated_at` datetime(3),
	CONSTRAINT `shifts_restaurant_id_id_pk` PRIMARY KEY(`restaurant_id`,`id`)
);
--> statement-breakpoint
CREATE TABLE `dining_tables` (
	`id` varchar(36) NOT NULL,
	`restaurant_id` varchar(36) NOT NULL,
	`room_id` varchar(36) NOT NULL,
	`label` varchar(8) NOT NULL,
	`label_key` varchar(160),
	`seats` int NOT NULL,
	`shape` enum('round','rect') NOT NULL,
	`x` double NOT NULL,
	`y` double NOT NULL,
	`w` double NOT NULL,
	`h` double NOT NULL,
	`rotation` double NOT NULL,
	`state` enum('open','seated','checkdown','blocked','closed') NOT NULL,
	`state_at` datetime(3),
	`seated_at` datetime(3),
	`current_party_id` varchar(36),
	`guest_count` int NOT NULL,
	CONSTRAINT `dining_tables_restaurant_id_id_pk` PRIMARY KEY(`restaurant_id`,`id`),
	CONSTRAINT `tables_label` UNIQUE(`restaurant_id`,`label_key`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` varchar(36) NOT NULL,
	`email` varchar(254) NOT NULL,
	CONSTRAINT `users_id` PRIMARY KEY(`id`),
	CONSTRAINT `users_email_unique` UNIQUE(`email`)
);
--> statement-breakpoint
ALTER TABLE `actions` ADD CONSTRAINT `actions_restaurant_id_restaurants_id_fk` FOREIGN KEY (`restaurant_id`) REFERENCES `restaurants`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `daily_stats` ADD CONSTRAINT `daily_stats_restaurant_id_restaurants_id_fk` FOREIGN KEY (`restaurant_id`) REFERENCES `restaurants`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `devices` ADD CONSTRAINT `devices_restaurant_id_restaurants_id_fk` FOREIGN KEY (`restaurant_id`) REFERENCES `restaurants`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `members` ADD CONSTRAINT `members_restaurant_id_restaurants_id_fk` FOREIGN KEY (`restaurant_id`) REFERENCES `restaurants`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `members` ADD CONSTRAINT `members_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `messages` ADD CONSTRAINT `messages_restaurant_id_restaurants_id_fk` FOREIGN KEY (`restaurant_id`) REFERENCES `restaurants`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `messages` ADD CONSTRAINT `messages_party` FOREIGN KEY (`restaurant_id`,`party_id`) REFERENCES `parties`(`restaurant_id`,`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `monthly_usage` ADD CONSTRAINT `monthly_usage_restaurant_id_restaurants_id_fk` FOREIGN KEY (`restaurant_id`) REFERENCES `restaurants`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `parties` ADD CONSTRAINT `parties_restaurant_id_restaurants_id_fk` FOREIGN KEY (`restaurant_id`) REFERENCES `restaurants`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `rooms` ADD CONSTRAINT `rooms_restaurant_id_restaurants_id_fk` FOREIGN KEY (`restaurant_id`) REFERENCES `restaurants`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `servers` ADD CONSTRAINT `servers_restaurant_id_restaurants_id_fk` FOREIGN KEY (`restaurant_id`) REFERENCES `restaurants`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `shifts` ADD CONSTRAINT `shifts_restaurant_id_restaurants_id_fk` FOREIGN KEY (`restaurant_id`) REFERENCES `restaurants`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `shifts` ADD CONSTRAINT `shifts_server` FOREIGN KEY (`restaurant_id`,`server_id`) REFERENCES `servers`(`restaurant_id`,`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `dining_tables` ADD CONSTRAINT `dining_tables_restaurant_id_restaurants_id_fk` FOREIGN KEY (`restaurant_id`) REFERENCES `restaurants`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `dining_tables` ADD CONSTRAINT `tables_room` FOREIGN KEY (`restaurant_id`,`room_id`) REFERENCES `rooms`(`restaurant_id`,`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `actions_by_device` ON `actions` (`restaurant_id`,`device_id`,`revision`);--> statement-breakpoint
CREATE INDEX `actions_by_age` ON `actions` (`received_at`);--> statement-breakpoint
CREATE INDEX `messages_outbox` ON `messages` (`status`,`at`);--> statement-breakpoint
CREATE INDEX `messages_by_provider` ON `messages` (`provider_id`);--> statement-breakpoint
CREATE INDEX `parties_recent` ON `parties` (`restaurant_id`,`closed_at`);--> statement-breakpoint
CREATE INDEX `parties_by_date` ON `parties` (`date`,`restaurant_id`);--> statement-breakpoint
CREATE INDEX `parties_by_phone` ON `parties` (`phone`);--> statement-breakpoint
CREATE INDEX `parties_unfiled` ON `parties` (`filed`,`restaurant_id`);--> statement-breakpoint
CREATE INDEX `shifts_recent` ON `shifts` (`restaurant_id`,`end_at`);--> statement-breakpoint
CREATE INDEX `shifts_by_date` ON `shifts` (`restaurant_id`,`date`);