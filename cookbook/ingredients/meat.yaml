chicken: { strictestDiet: omnivore, rawProtein: poultry }
chicken-wing: { plural: chicken wings, parent: chicken, strictestDiet: omnivore, rawProtein: poultry, nutrientRef: ciqual:36023, refusePercent: 38 }
