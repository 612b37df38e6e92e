import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services/platform';

// On iOS the database is in Application Support, which AppDelegate.swift
// excludes from backups.
export const storage: KeyValueStorage = createAsyncStorage('halqa');
