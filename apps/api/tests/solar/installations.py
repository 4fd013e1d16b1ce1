INSTALLATION = {"kwp": 3, "tilt": 35, "azimuth": 180, "battery_kwh": 0, "cost_eur": 4500}
